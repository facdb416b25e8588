// Package horoscope publishes a daily reading for each Moon sign, and announces it to every replica.
package horoscope
