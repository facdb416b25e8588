// Package spelling splits text into words and gives the spellings of a Hindi or Sanskrit word, in
// Devanagari or Latin script, one common key.
package spelling
