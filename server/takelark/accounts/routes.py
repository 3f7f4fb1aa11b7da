from apiflask import APIBlueprint

blueprint = APIBlueprint("accounts", __name__)
