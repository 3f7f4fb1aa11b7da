from apiflask import APIBlueprint

from takelark.ideas import models  # noqa: F401

blueprint = APIBlueprint("ideas", __name__)
