"""Records to changes of the roster."""
