"""Temporary databases and server processes, for the tests and the benchmarks."""
