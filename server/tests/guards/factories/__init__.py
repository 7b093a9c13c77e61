"""A factory takes a `Scenario` and returns one request value. A `create_` factory returns its record's id."""
