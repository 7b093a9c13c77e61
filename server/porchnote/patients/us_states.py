"""USPS abbreviations of the states, the District of Columbia and the inhabited territories."""

STATE_NAMES = {
    "AL": "Alabama", "AK": "Alaska", "AS": "American Samoa", "AZ": "Arizona", "AR": "Arkansas", "CA": "California",
    "CO": "Colorado", "CT": "Connecticut", "DE": "Delaware", "DC": "District of Columbia", "FL": "Florida",
    "GA": "Georgia", "GU": "Guam", "HI": "Hawaii", "ID": "Idaho", "IL": "Illinois", "IN": "Indiana", "IA": "Iowa",
    "KS": "Kansas", "KY": "Kentucky", "LA": "Louisiana", "ME": "Maine", "MD": "Maryland", "MA": "Massachusetts",
    "MI": "Michigan", "MN": "Minnesota", "MS": "Mississippi", "MO": "Missouri", "MT": "Montana", "NE": "Nebraska",
    "NV": "Nevada", "NH": "New Hampshire", "NJ": "New Jersey", "NM": "New Mexico", "NY": "New York",
    "NC": "North Carolina", "ND": "North Dakota", "MP": "Northern Mariana Islands", "OH": "Ohio", "OK": "Oklahoma",
    "OR": "Oregon", "PA": "Pennsylvania", "PR": "Puerto Rico", "RI": "Rhode Island", "SC": "South Carolina",
    "SD": "South Dakota", "TN": "Tennessee", "TX": "Texas", "UT": "Utah", "VT": "Vermont", "VI": "Virgin Islands",
    "VA": "Virginia", "WA": "Washington", "WV": "West Virginia", "WI": "Wisconsin", "WY": "Wyoming",
}

# Spanish names that differ by more than accents, and traditional abbreviations that have one meaning.
ALTERNATIVE_STATE_NAMES = {
    "Carolina del Norte": "NC", "Carolina del Sur": "SC", "Dakota del Norte": "ND", "Dakota del Sur": "SD",
    "Distrito de Columbia": "DC", "Hawái": "HI", "Luisiana": "LA", "Misisipi": "MS", "Misuri": "MO",
    "Nueva Jersey": "NJ", "Nueva York": "NY", "Nuevo Hampshire": "NH", "Nuevo México": "NM", "Pensilvania": "PA",
    "Virginia Occidental": "WV", "Calif.": "CA", "Conn.": "CT", "Fla.": "FL", "Mass.": "MA", "Mich.": "MI",
    "Minn.": "MN", "Tenn.": "TN", "U.S. Virgin Islands": "VI", "Washington, D.C.": "DC",
}
