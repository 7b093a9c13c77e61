"""Finds the rows that were inserted or updated since a point in time, in every table."""


class WriteTracker:
    """A row's `xmin` is the 32-bit id of the transaction that last wrote it."""

    def __init__(self, connection, transaction_id):
        self._connection = connection
        self._is_new_row = f"xmin::text::bigint > {transaction_id}"

    @classmethod
    async def start(cls, connection):
        return cls(connection, await connection.fetchval("SELECT txid_current()") % 2**32)

    async def list_written_tables(self):
        tables = await self._connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        selects = [f"SELECT '{name}' FROM {name} WHERE {self._is_new_row}" for (name,) in tables]
        return [name for (name,) in await self._connection.fetch(" UNION ".join(selects))]

    async def list_audit_entries(self):
        return await self._connection.fetch(f"SELECT * FROM audit_entries WHERE {self._is_new_row}")
