from takelark.integrations.writing.interface import ScriptWriter


def create_dev_script_writer() -> ScriptWriter | None:
    return None
