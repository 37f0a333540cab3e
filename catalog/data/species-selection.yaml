# Exceptions to "the most widespread IMA species with complete facts".

includedIds:
  # Well-known series, which the IMA list has only under the names of their members.
  - anorthoclase
  - glauconite
  - illite
  - pyrochlore
  - tennantite
  - zinnwaldite
  # Species that collectors photograph, for which no source records a streak.
  - babingtonite
  - carpholite
  - celadonite
  - copiapite
  - cornetite
  - cotunnite
  - cummingtonite
  - emplectite
  - euchroite
  - fourmarierite
  - goyazite
  - kinoite
  - liebigite
  - matlockite
  - natrojarosite
  - palygorskite
  - sabugalite
  - tyrolite
  - uranocircite
  - uranopilite
  - wardite

excludedIds:
  # A mineral species, but not a stone.
  - ice
  # The only recorded density or hardness is implausible for the formula, or too wide a range to identify it by.
  - bindheimite
  - dorrite
  - fritzscheite
  - hectorite
  - katoite
  - koragoite
  - parsettensite
  - sphaerobismoite
  - stetefeldtite
  - utahite
