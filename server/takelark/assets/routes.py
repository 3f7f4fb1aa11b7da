from apiflask import APIBlueprint

blueprint = APIBlueprint("assets", __name__)
