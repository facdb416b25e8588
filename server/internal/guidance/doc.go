// Package guidance reads the astrology notes in content/guidance, and screens what the model writes from them.
package guidance
