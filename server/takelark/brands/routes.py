from apiflask import APIBlueprint

blueprint = APIBlueprint("brands", __name__)
