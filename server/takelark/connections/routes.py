from apiflask import APIBlueprint

blueprint = APIBlueprint("connections", __name__)
