"""The topics of the report and the categories of points that each one counts."""

from enum import StrEnum, auto

from soglia.points_of_interest.models import PointCategory

WALKING_RADIUS_M = 800


class AmenityTopic(StrEnum):
    TRANSPORT = auto()
    SCHOOLS = auto()
    HEALTH = auto()
    GREEN_SPACE = auto()
    SHOPS = auto()


CATEGORIES_BY_TOPIC = {
    AmenityTopic.TRANSPORT: (
        PointCategory.METRO_STATION,
        PointCategory.RAIL_STATION,
        PointCategory.TRAM_STOP,
        PointCategory.BUS_STOP,
    ),
    AmenityTopic.SCHOOLS: (
        PointCategory.NURSERY,
        PointCategory.PRESCHOOL,
        PointCategory.PRIMARY_SCHOOL,
        PointCategory.MIDDLE_SCHOOL,
        PointCategory.HIGH_SCHOOL,
    ),
    AmenityTopic.HEALTH: (
        PointCategory.PHARMACY,
        PointCategory.COMMUNITY_HEALTH_CENTRE,
        PointCategory.EMERGENCY_ROOM,
    ),
    AmenityTopic.GREEN_SPACE: (PointCategory.PARK_OR_PLAYGROUND,),
    AmenityTopic.SHOPS: (
        PointCategory.SUPERMARKET,
        PointCategory.MARKET,
        PointCategory.CONVENIENCE_STORE,
    ),
}
