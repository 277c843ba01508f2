from deskbell.auth.pin_hashing import is_matching_pin

FOUR_LANE_HASH = (
    "$argon2id$v=19$m=65536,t=3,p=4"
    "$4xwaU9XgG+JjOmAT/Mxeow$P0x3oihBO5H2cMlvCt91kS1CTdsWsxv7ulE/OeFPgXg"
)


def test_stored_hash_with_four_lanes_matches_its_pin():
    assert is_matching_pin(FOUR_LANE_HASH, "482913")
