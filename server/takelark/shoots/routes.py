from apiflask import APIBlueprint

blueprint = APIBlueprint("shoots", __name__)
