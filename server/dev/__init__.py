"""Development tooling: stand-ins, test logins and demo data. The product runs with this directory deleted."""
