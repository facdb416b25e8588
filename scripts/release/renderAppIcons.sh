#!/usr/bin/env bash
# Renders app-icon.svg into the native projects' bitmaps. Requires rsvg-convert and ImageMagick.
# Android's adaptive and notification icons are vector drawables, in res/drawable.
set -euo pipefail
cd "$(dirname "$0")/../.."

readonly source_path=assets/art/app-icon.svg
readonly android_resources=android/app/src/main/res
readonly ios_assets=ios/Udaya/Images.xcassets

render_rounded_icon() {
  local size=$1 output_path=$2
  mkdir -p "$(dirname "$output_path")"
  rsvg-convert --width 1024 "$source_path" | convert - \
    \( -size 1024x1024 xc:none -draw 'roundrectangle 0,0 1023,1023 230,230' \) \
    -alpha set -compose DstIn -composite -resize "${size}x${size}" -strip "PNG32:$output_path"
}

# The App Store rejects an icon with an alpha channel.
rsvg-convert --width 1024 "$source_path" |
  convert - -alpha off -strip "PNG24:$ios_assets/AppIcon.appiconset/App-Icon-1024x1024@1x.png"
render_rounded_icon 224 "$ios_assets/SplashScreenLogo.imageset/logo@2x.png"
render_rounded_icon 336 "$ios_assets/SplashScreenLogo.imageset/logo@3x.png"
render_rounded_icon 192 "$android_resources/mipmap-xxxhdpi/ic_launcher.png"
render_rounded_icon 448 "$android_resources/drawable-xxxhdpi/splashscreen_logo.png"
