"""Demo data for `npm run dev`: one module a feature, dated relative to today."""
