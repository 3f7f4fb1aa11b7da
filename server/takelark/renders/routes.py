from apiflask import APIBlueprint

blueprint = APIBlueprint("renders", __name__)
