from enum import StrEnum


class BodyStyle(StrEnum):
    """Each value is the stem of a template in `vehicles/`."""

    SPORT = "sport"
    NAKED = "naked"
    CRUISER = "cruiser"
    TOURING = "touring"
    ADVENTURE = "adventure"
    CLASSIC = "classic"
    DIRT = "dirt"
    SCOOTER = "scooter"
    ATV = "atv"
    UTV = "utv"
    SNOWMOBILE = "snowmobile"
    WATERCRAFT = "watercraft"


class Scene(StrEnum):
    """Each value is the stem of a template in `scenes/`. LAKE and LAGOON have a water foreground, for WATERCRAFT."""

    MOUNTAIN_ROAD = "mountain_road"
    DESERT = "desert"
    COAST = "coast"
    FOREST = "forest"
    CITY_DUSK = "city_dusk"
    GARAGE = "garage"
    STUDIO = "studio"
    FARMLAND = "farmland"
    SNOW = "snow"
    LAKE = "lake"
    LAGOON = "lagoon"


class View(StrEnum):
    SIDE = "side"
    OPPOSITE_SIDE = "opposite_side"
    FRONT_DETAIL = "front_detail"
    ENGINE_DETAIL = "engine_detail"
    REAR_DETAIL = "rear_detail"
