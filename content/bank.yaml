# Settings shows both. A short hash of the questions is added to the edition.
edition: 2027.1
# The newest amendment of the 電技解釈 that the questions were checked against.
lawDate: 2025-11-20
