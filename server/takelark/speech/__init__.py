"""Speech recognition, word timing and the auto-cut. Uses neither Flask nor the database."""
