// Package verseref finds references to Gita verses in English, Hindi and romanised Hindi text.
//
// content/gita/reference-cases.json holds the cases that this parser and the app's must both pass.
package verseref
