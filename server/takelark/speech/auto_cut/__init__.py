"""The rules by which `build_transcript` cuts and orders words."""
