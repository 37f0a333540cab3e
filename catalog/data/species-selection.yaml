includedIds: []
excludedIds: []
