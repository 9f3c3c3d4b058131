"""Schemathesis hooks that take generated requests past authentication and record lookups."""

import json
import os
import random
import uuid
from datetime import datetime, timezone
from pathlib import Path

import schemathesis
from standardwebhooks import Webhook

FIXTURES = json.loads(os.environ["SCHEMA_TEST_FIXTURES"])
JSON_VALUES = FIXTURES["fieldValues"]
MULTIPART_VALUES = JSON_VALUES | {
    name: [Path(path).read_bytes()] for name, path in FIXTURES["filePaths"].items()
}
SIGNER = Webhook(os.environ["GATEWAY_WEBHOOK_SECRET"])
# Generated values would lock the account, or hold a long poll open.
ALWAYS_REPLACED_FIELDS = {"pin", "waitSeconds"}
# A repeated value would only replay the first outcome.
UNIQUE_FIELDS = {"Idempotency-Key", "captureId", "endToEndId", "reference", "refundId"}

generator = random.Random(0)


@schemathesis.hook
def before_call(context, case, kwargs):
    """Replaces each known parameter with a valid value, except for about one in each request."""
    field_values = MULTIPART_VALUES if case.media_type == "multipart/form-data" else JSON_VALUES
    replacements = [*list_path_replacements(case)]
    for container in (case.headers, case.query, case.body):
        replacements += list_field_replacements(container, field_values)
    for container, name, values in replacements:
        if name in ALWAYS_REPLACED_FIELDS or generator.randint(0, len(replacements)) > 0:
            container[name] = generator.choice(values)
    kwargs["auth"] = sign_request


def list_path_replacements(case):
    for name in case.path_parameters:
        prefix = case.path.partition(f"/{{{name}}}")[0]
        if prefix in FIXTURES["pathValues"]:
            yield case.path_parameters, name, FIXTURES["pathValues"][prefix]


def list_field_replacements(container, field_values):
    if not hasattr(container, "items"):
        return
    for name, value in container.items():
        if name in UNIQUE_FIELDS:
            yield container, name, [uuid.uuid4().hex]
        elif name in field_values:
            yield container, name, field_values[name]
        else:
            yield from list_field_replacements(value, field_values)


def sign_request(request):
    """Replaces the placeholder signature. The checks send other values to test their refusal."""
    if request.headers.get("webhook-signature") != "placeholder":
        return request
    message_id, timestamp = uuid.uuid4().hex, datetime.now(timezone.utc)
    body = request.body or b""
    payload = body if isinstance(body, str) else body.decode(errors="replace")
    request.headers["webhook-id"] = message_id
    request.headers["webhook-timestamp"] = str(int(timestamp.timestamp()))
    request.headers["webhook-signature"] = SIGNER.sign(message_id, timestamp, payload)
    return request
