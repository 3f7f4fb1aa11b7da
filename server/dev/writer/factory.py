from dev.writer.template_writer import TemplateWriter
from takelark.integrations.writing.factory import create_script_writer
from takelark.integrations.writing.interface import ScriptWriter


def create_dev_script_writer() -> ScriptWriter:
    return create_script_writer() or TemplateWriter()
