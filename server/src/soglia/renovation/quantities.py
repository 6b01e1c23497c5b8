"""The bill of quantities: which tariff items each work needs, and how much of each."""

from collections.abc import Callable, Iterable, Mapping
from decimal import Decimal

from soglia.renovation.parameters import DIMENSIONS, GroupName
from soglia.renovation.plan import FinishLevel, RenovationPlan, RenovationWork

QuantitiesByCode = Mapping[str, Decimal | int]

RUBBLE_M3_PER_UNIT = {
    "A3.01.9.d": DIMENSIONS.partition_rubble_m3_per_m2,
    "A3.01.15.c": DIMENSIONS.floor_rubble_m3_per_m2,
    "A3.01.16.a": DIMENSIONS.tile_rubble_m3_per_m2,
}


def measure_plan(plan: RenovationPlan) -> dict[GroupName, QuantitiesByCode]:
    """Return the quantities of each work in `plan`, then of disposal. A quantity may be 0."""
    groups: dict[GroupName, QuantitiesByCode] = {
        work: _MEASURE_FUNCTIONS[work](plan) for work in RenovationWork if work in plan.works
    }
    groups["disposal"] = _measure_disposal(groups.values())
    return groups


def _select_code(plan: RenovationPlan, standard: str, **codes_by_finish: str) -> str:
    return codes_by_finish.get(plan.finish, standard)


def _compute_net_area(plan: RenovationPlan) -> Decimal:
    return plan.area_m2 * DIMENSIONS.net_area_pct / 100


def _compute_area_to_finish(plan: RenovationPlan) -> Decimal:
    """Exclude rebuilt bathrooms, whose own group has their floor and paint."""
    if RenovationWork.BATHROOMS not in plan.works:
        return _compute_net_area(plan)
    if plan.space_count == plan.bathrooms:
        return Decimal(0)
    return max(_compute_net_area(plan) - plan.bathrooms * DIMENSIONS.bathroom_floor_m2, Decimal(0))


def _measure_new_floor(covering_code: str, area: Decimal) -> QuantitiesByCode:
    # A3.01.15 includes 5 cm of bedding, so the old screed has no demolition item.
    return dict.fromkeys(["A3.01.15.c", "A7.03.03", covering_code], area)


def _measure_wall_tiles(plan: RenovationPlan, area: Decimal) -> QuantitiesByCode:
    tile_code = _select_code(plan, "A14.02.1.a.2", premium="A14.02.6.b.1")
    return dict.fromkeys(["A3.01.16.a", "A12.01.1", tile_code], area)


def _measure_layout(plan: RenovationPlan) -> QuantitiesByCode:
    wall_area = _compute_net_area(plan) * DIMENSIONS.partition_pct / 100
    core_code = _select_code(plan, "A9.02.5.d.2", basic="A9.04.1.d")
    facing_code = _select_code(plan, "A12.01.4.a", basic="A9.04.4.e")
    return {"A3.01.9.d": wall_area, core_code: wall_area, facing_code: 2 * wall_area}


def _measure_floors(plan: RenovationPlan) -> QuantitiesByCode:
    area = _compute_area_to_finish(plan)
    floor_code = _select_code(plan, "A14.01.18.c.1", basic="A14.01.18.b.2", premium="A14.01.23.g")
    skirting_code = _select_code(plan, "A14.02.13.a", basic="A14.02.15")
    return {
        **_measure_new_floor(floor_code, area),
        skirting_code: area * DIMENSIONS.skirting_m_per_floor_m2,
    }


def _measure_bathrooms(plan: RenovationPlan) -> QuantitiesByCode:
    floor_code = _select_code(plan, "A14.01.18.c.1", basic="A14.01.18.b.2", premium="A14.01.18.d.1")
    cistern_code = _select_code(plan, "E01067", premium="E01186")
    shower_code = _select_code(plan, "E01188b", basic="E01083a", premium="E01081d")
    fixture_removals = {"A3.02.16.a": 4, "A3.02.16.b": 1, "A3.02.16.c": 2, "A3.02.16.e": 1}
    pipe_codes = ["E01058a", "E01058i", "E01058k", "E01058m", "E01058o"]
    # The basin, bidet and shower tray prices include their taps.
    fixture_codes = ["E01065a", cistern_code, "E01077b", "E01080a", shower_code]
    bathroom: QuantitiesByCode = {
        **fixture_removals,
        **_measure_new_floor(floor_code, DIMENSIONS.bathroom_floor_m2),
        **_measure_wall_tiles(plan, DIMENSIONS.bathroom_tiles_m2),
        **dict.fromkeys(pipe_codes + fixture_codes, 1),
        "A20.01.13.a.2": DIMENSIONS.bathroom_paint_m2,
    }
    return {code: quantity * plan.bathrooms for code, quantity in bathroom.items()}


def _measure_kitchen(plan: RenovationPlan) -> QuantitiesByCode:
    return {
        **dict.fromkeys(["A3.02.16.a", "A3.02.16.d", "E01058b", "E01058f", "E01058g"], 1),
        **_measure_wall_tiles(plan, DIMENSIONS.kitchen_tiles_m2),
    }


def _measure_wiring(plan: RenovationPlan) -> QuantitiesByCode:
    """A point's base price excludes its trunk line, chasing and cover plate."""
    light_count = plan.space_count * DIMENSIONS.lights_per_space
    switch_count = plan.space_count * DIMENSIONS.switches_per_space
    room_socket_count = (plan.rooms + plan.includes_kitchen) * DIMENSIONS.sockets_per_room
    socket_count = room_socket_count + plan.bathrooms * DIMENSIONS.sockets_per_bathroom
    plate_code = _select_code(plan, "D1.04.01.a", premium="D1.04.02.a")
    consumer_unit = {"D7.06.3": 1, "D3.01.1.b": 5, "D3.04.2.a": 2}
    return {
        **dict.fromkeys(["D1.01.1.a", "D1.01.2.b", "D1.01.3.a"], light_count),
        **dict.fromkeys(["D1.01.1.c", "D1.01.3.b"], switch_count),
        **dict.fromkeys(["D1.02.1.a", "D1.02.2.b", "D1.02.3"], socket_count),
        plate_code: switch_count + socket_count,
        **consumer_unit,
    }


def _measure_heating(plan: RenovationPlan) -> QuantitiesByCode:
    """E02001 is a fixed amount plus a rate per heated m³, and includes boiler and radiators."""
    volume = _compute_net_area(plan) * DIMENSIONS.ceiling_height_m
    radiator_code = _select_code(plan, "E02001c", premium="E02001d")
    return {"A3.02.19": 1, "E02001a": 1, "E02001g": 1, radiator_code: volume, "E02001e": volume}


def _measure_windows(plan: RenovationPlan) -> QuantitiesByCode:
    areas = [DIMENSIONS.window_m2] * (plan.rooms + plan.includes_kitchen)
    areas += [DIMENSIONS.bathroom_window_m2] * plan.bathrooms
    billed_area = sum(max(area, DIMENSIONS.minimum_billed_window_m2) for area in areas)
    window_code = _select_code(plan, "A16.02.2.c", basic="A16.02.1.c", premium="A17.03.1.b")
    return {"A3.02.27": sum(areas), window_code: billed_area}


def _measure_doors(plan: RenovationPlan) -> QuantitiesByCode:
    door_code = _select_code(plan, "A16.01.8.b.1", basic="A16.01.8.a.1", premium="A16.01.9.d.1")
    return {door_code: plan.space_count * DIMENSIONS.door_m2}


def _measure_painting(plan: RenovationPlan) -> QuantitiesByCode:
    area = _compute_area_to_finish(plan) * DIMENSIONS.painted_m2_per_floor_m2
    smoothing_codes = [] if plan.finish is FinishLevel.BASIC else ["A20.01.1", "A20.01.9.a"]
    paint_code = _select_code(plan, "A20.01.13.a.2", basic="A20.01.13.a.1", premium="A20.01.14.a")
    return dict.fromkeys([*smoothing_codes, "A20.01.10", paint_code], area)


def _measure_false_ceilings(plan: RenovationPlan) -> QuantitiesByCode:
    area = _compute_net_area(plan) * DIMENSIONS.false_ceiling_pct / 100
    return dict.fromkeys(["A13.01.1.a", "A13.01.3.c"], area)


def _measure_air_conditioning(plan: RenovationPlan) -> QuantitiesByCode:
    return {_select_code(plan, "E03055c", basic="E03055b"): plan.rooms}


def _measure_entrance_door(_plan: RenovationPlan) -> QuantitiesByCode:
    return {"A16.01.5.a": 1}


def _measure_disposal(groups: Iterable[QuantitiesByCode]) -> QuantitiesByCode:
    """Carrying is priced per m³; transport and the facility fee per tonne."""
    volume = sum(
        group.get(code, 0) * unit_volume
        for group in groups
        for code, unit_volume in RUBBLE_M3_PER_UNIT.items()
    )
    weight = volume * DIMENSIONS.rubble_tonnes_per_m3
    return {"A3.03.2.a": volume, "A3.03.6": weight, "A3.03.7.d": weight}


_MEASURE_FUNCTIONS: dict[RenovationWork, Callable[[RenovationPlan], QuantitiesByCode]] = {
    RenovationWork.LAYOUT: _measure_layout,
    RenovationWork.FLOORS: _measure_floors,
    RenovationWork.BATHROOMS: _measure_bathrooms,
    RenovationWork.KITCHEN: _measure_kitchen,
    RenovationWork.WIRING: _measure_wiring,
    RenovationWork.HEATING: _measure_heating,
    RenovationWork.WINDOWS: _measure_windows,
    RenovationWork.DOORS: _measure_doors,
    RenovationWork.PAINTING: _measure_painting,
    RenovationWork.FALSE_CEILINGS: _measure_false_ceilings,
    RenovationWork.AIR_CONDITIONING: _measure_air_conditioning,
    RenovationWork.ENTRANCE_DOOR: _measure_entrance_door,
}
