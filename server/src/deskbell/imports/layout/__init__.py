"""Cell grids to tables with a column mapping."""
