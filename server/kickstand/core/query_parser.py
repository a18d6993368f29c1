from typing import Generic, TypeVar, get_origin

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError

ModelT = TypeVar("ModelT", bound=BaseModel)


class QueryParser(Generic[ModelT]):
    """Validates a query string whose parameters are all optional, for a route with heavy traffic.

    FastAPI's `Query()` inspects every field's type on every request, which costs as much as a simple database read.
    """

    def __init__(self, model: type[ModelT]) -> None:
        self._model = model
        self._list_names = {name for name, field in model.model_fields.items() if get_origin(field.annotation) is list}
        properties = model.model_json_schema(ref_template="#/components/schemas/{model}")["properties"]
        parameters = [
            {"name": name, "in": "query", "required": False, "schema": schema} for name, schema in properties.items()
        ]
        self.openapi_extra = {"parameters": parameters}

    def parse_request(self, request: Request) -> ModelT:
        params = request.query_params
        values = {name: params.getlist(name) if name in self._list_names else params[name] for name in params}
        try:
            return self._model.model_validate(values)
        except ValidationError as error:
            failures = [{**failure, "loc": ("query", *failure["loc"])} for failure in error.errors()]
            raise RequestValidationError(failures) from None
