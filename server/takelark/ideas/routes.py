from apiflask import APIBlueprint

blueprint = APIBlueprint("ideas", __name__)
