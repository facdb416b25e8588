// Package audio holds the track catalog and opens the audio files that it lists.
package audio
