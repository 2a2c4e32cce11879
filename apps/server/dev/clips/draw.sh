#!/bin/sh
# Draws the sample clips: a beam that sways in its first, second or third mode.
set -e
cd "$(dirname "$0")"

beam() { # mode, then the ground's red, green and blue
  ink="clip(4-abs(Y-135-55*sin($1*PI*(X-50)/380)*cos(T*PI/2)),0,1)*between(X,50,430)"
  supports="between(Y,139,165)*lt(abs(abs(X-240)-190),(Y-139)*0.6)+0.07*not(mod(X,30)*mod(Y,30))"
  mix() { echo "$1+(245-$1)*min(1,$ink+$supports)"; }
  ffmpeg -v error -y -f lavfi -i "color=s=480x270:r=10:d=4,format=gbrp,geq=r='$(mix "$2")':g='$(mix "$3")':b='$(mix "$4")',loop=4:40" \
    -f lavfi -i anullsrc=r=8000:cl=mono -t 20 -pix_fmt yuv420p -crf 33 -c:a aac -b:a 8k \
    -map_metadata -1 -movflags +faststart "beam-$1.mp4"
}

beam 1 16 52 78
beam 2 18 74 62
beam 3 88 44 36
ffmpeg -v error -y -i beam-1.mp4 -t 2 -an -vf scale=160:-2 -c:v libvpx beam.webm
