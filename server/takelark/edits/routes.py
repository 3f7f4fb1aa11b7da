from apiflask import APIBlueprint

blueprint = APIBlueprint("edits", __name__)
