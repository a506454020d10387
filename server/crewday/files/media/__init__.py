"""Derives types, previews and copies without location from uploaded bytes. Every function here blocks."""
