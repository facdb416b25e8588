export function usePlaybackSync(): void {}
