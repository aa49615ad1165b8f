-- Every change of numbering settings checks the imported numbers.
CREATE INDEX documents_imported_numbers ON documents (org_id) INCLUDE (number) WHERE is_imported;
