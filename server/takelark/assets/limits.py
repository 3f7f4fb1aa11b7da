"""Limits of a shoot. media.limits holds those of a single file."""

MAX_ASSET_COUNT = 200
MAX_MAIN_DURATION_MS = 60 * 60 * 1000

EMPTY_FILE_MESSAGE = "This file is empty. Choose another one."
VIDEO_SIZE_MESSAGE = "This video is larger than 4 GB. Trim it and try again."
PHOTO_SIZE_MESSAGE = "This photo is larger than 100 MB. Choose a smaller one."
ASSET_COUNT_MESSAGE = "A shoot holds up to 200 clips and photos. Remove some and try again."
MAIN_DURATION_MESSAGE = "A shoot holds up to 60 minutes of main footage. Remove some and try again."
