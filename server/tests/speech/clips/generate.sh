#!/usr/bin/env bash
# Rewrites the clips in this directory. Needs espeak-ng and an FFmpeg with flite.
set -euo pipefail
cd "$(dirname "$0")"

encode_clip() {
  ffmpeg -v error -y "${@:2}" -ar 16000 -ac 1 -b:a 32k -bitexact "$1.m4a"
}

synthesize_english() {
  encode_clip "$1" -f lavfi -i "flite=voice=$2:text='$3'"
}

synthesize_english price rms 'Loaves are four dollars fifty until eleven.'
synthesize_english fifty rms 'We sell fifty cakes a day.'
synthesize_english fifteen slt 'Coffee is three fifteen all morning.'
synthesize_english brand rms 'Book a visit with bright well today.'
synthesize_english filler rms 'We open at, um, seven in the morning.'
synthesize_english scottish awb 'Our little shop sells fresh bread and coffee every morning.'
espeak-ng -v de --stdout 'Wir backen jeden Morgen frisches Brot und verkaufen es in unserem Laden.' |
  encode_clip german -i -
