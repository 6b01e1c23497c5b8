"""Reasons why a file cannot be read. Each `code` is stable."""


class BillFileError(Exception):
    code: str


class UnsupportedFileError(BillFileError):
    code = "unsupported_file"


class OversizedFileError(BillFileError):
    code = "file_too_large"


class EncryptedFileError(BillFileError):
    code = "encrypted_file"


class UnreadableFileError(BillFileError):
    code = "unreadable_file"
