"""Speech recognition, word timing and the auto-cut. Uses neither Flask nor the database."""

import os

# ONNX Runtime sends usage events to its publisher unless this is set before it initialises.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
