// Package kundli writes insights for a birth chart that the app computed. It stores nothing about the birth.
package kundli
