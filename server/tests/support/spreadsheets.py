import csv
import json
from io import BytesIO, StringIO

from openpyxl import Workbook, load_workbook

from tests.support.api_client import expect_success


def build_csv(*lines):
    return "".join(f"{line}\n" for line in lines).encode()


def build_numbered_csv(row_count):
    return build_csv("Name,Tag", *(f"Clamp,C-{number:05}" for number in range(row_count)))


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    return workbook


def encode_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_import(admin, content, **fields):
    if "column_mapping" in fields:
        fields["column_mapping"] = json.dumps(fields["column_mapping"])
    return admin.upload("/imports/tools", content, **fields)


def import_file(admin, content, **fields):
    return expect_success(post_import(admin, content, **fields))


def list_tool_values(client, *field_names):
    """Return one tuple of the named fields for each tool, in the order of their tags."""
    tools = sorted(client.list_all("/tools", limit=1000), key=lambda tool: tool["asset_tag"])
    return [tuple(tool[name] for name in field_names) for tool in tools]


def read_csv_records(response):
    return list(csv.DictReader(StringIO(response.data.decode("utf-8-sig"), newline="")))


def read_worksheet(response):
    return load_workbook(BytesIO(response.data)).active
