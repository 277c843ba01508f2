"""File content to cell grids."""
