"""A small Rome for development and tests: real figures inside approximate outlines.

Sources of the figures: "Agenzia Entrate - OMI" for zones and prices; ANNCSU (Agenzia delle
Entrate, Istat) for addresses; OpenStreetMap contributors and Roma Capitale for the positions of
stations and parks.
"""
