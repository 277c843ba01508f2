"""Mapped tables to student records."""
