"""The few web pages that the server renders. Each template extends `page.html`."""

from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined, Template


def load_page_template(package_name: str, template_name: str) -> Template:
    loader = ChoiceLoader([PackageLoader(package_name), PackageLoader("kickstand.core")])
    return Environment(loader=loader, autoescape=True, undefined=StrictUndefined).get_template(template_name)
