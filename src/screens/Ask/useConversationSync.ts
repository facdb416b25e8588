export function useConversationSync(): void {}
