"""Reads the line of a route from a GPX file."""

import math
from collections import Counter
from itertools import groupby, product

import gpxpy
from gpxpy.gpx import GPX, GPXException

from kickstand.core.errors import InvalidInputError
from kickstand.ride_guides.geometry import Point, Segment, calculate_length_miles, count_points, simplify_segments
from kickstand.ride_guides.schemas import MAX_ROUTE_MILES, MAX_ROUTE_POINTS, MAX_ROUTE_SEGMENTS, ImportedRoute

COORDINATE_DECIMALS = 6
# Points in touching grid cells belong to one region. A cell is about 200 miles high.
GRID_CELL_DEGREES = 3
MAX_STRAY_POINT_RATIO = 0.1

GridCell = tuple[int, int]


def import_route(content: bytes) -> ImportedRoute:
    file_segments = _read_segments(_parse_gpx(content))
    segments, stray_point_count = _remove_stray_points(file_segments)
    lines = [segment for segment in segments if len(set(segment)) > 1]
    if not lines:
        raise InvalidInputError("gpx_has_no_line", "no track segment or route has 2 distinct points")
    if len(lines) > MAX_ROUTE_SEGMENTS:
        message = f"segment_count={len(lines)} exceeds {MAX_ROUTE_SEGMENTS}"
        raise InvalidInputError("gpx_too_many_segments", message, limit=MAX_ROUTE_SEGMENTS)

    route_points = simplify_segments(lines, MAX_ROUTE_POINTS)
    length_miles = calculate_length_miles(route_points)
    if length_miles > MAX_ROUTE_MILES:
        message = f"length_miles={length_miles:.0f} exceeds {MAX_ROUTE_MILES}"
        raise InvalidInputError("gpx_too_long", message, limit=MAX_ROUTE_MILES)
    return ImportedRoute(route_points=route_points, length_miles=length_miles, stray_point_count=stray_point_count)


def _parse_gpx(content: bytes) -> GPX:
    try:
        # Only coordinates are read, so a name in a legacy encoding may be replaced.
        return gpxpy.parse(content.decode("utf-8-sig", errors="replace").strip())
    except (GPXException, ValueError) as error:
        raise InvalidInputError("gpx_invalid", f"file is not valid UTF-8 GPX: {str(error)[:200]}") from None


def _read_segments(gpx: GPX) -> list[Segment]:
    """Prefer the tracks: a planner that writes both gives the road as a track and only the turns as a route."""
    track_segments = [segment.points for track in gpx.tracks for segment in track.segments if len(segment.points) > 1]
    routes = [route.points for route in gpx.routes if len(route.points) > 1]
    if not track_segments and not routes:
        if gpx.waypoints:
            message = f"file has {len(gpx.waypoints)} waypoints but no track or route"
            raise InvalidInputError("gpx_has_only_waypoints", message)
        raise InvalidInputError("gpx_has_no_line", "file has no track or route with 2 or more points")
    return [[_build_point(point.latitude, point.longitude) for point in points] for points in track_segments or routes]


def _build_point(lat: float, lng: float) -> Point:
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise InvalidInputError("gpx_invalid_coordinates", f"lat={lat}, lng={lng} is not a position on Earth")
    return round(lat, COORDINATE_DECIMALS), round(lng, COORDINATE_DECIMALS)


def _remove_stray_points(segments: list[Segment]) -> tuple[list[Segment], int]:
    """Keep the region with the most points, and split a segment where it leaves that region.

    Receivers log fixes at (0, 0), at their factory and wherever they were last switched on.
    """
    point_counts = Counter(_get_grid_cell(point) for segment in segments for point in segment)
    main_region = max(_find_regions(set(point_counts)), key=lambda region: sum(point_counts[cell] for cell in region))
    kept_segments = [
        list(points)
        for segment in segments
        for is_in_region, points in groupby(segment, lambda point: _get_grid_cell(point) in main_region)
        if is_in_region
    ]
    stray_point_count = point_counts.total() - count_points(kept_segments)
    if stray_point_count > point_counts.total() * MAX_STRAY_POINT_RATIO:
        message = f"{stray_point_count} of {point_counts.total()} points lie hundreds of miles from the others"
        raise InvalidInputError("gpx_has_distant_parts", message)
    return kept_segments, stray_point_count


def _get_grid_cell(point: Point) -> GridCell:
    return math.floor(point[0] / GRID_CELL_DEGREES), math.floor(point[1] / GRID_CELL_DEGREES)


def _find_regions(cells: set[GridCell]) -> list[set[GridCell]]:
    """Return the connected components of `cells`, where diagonal neighbours are connected."""
    regions = []
    unvisited_cells = set(cells)
    while unvisited_cells:
        pending_cells = [unvisited_cells.pop()]
        region = set(pending_cells)
        while pending_cells:
            row, column = pending_cells.pop()
            neighbours = unvisited_cells & set(product(range(row - 1, row + 2), range(column - 1, column + 2)))
            unvisited_cells -= neighbours
            region |= neighbours
            pending_cells.extend(neighbours)
        regions.append(region)
    return regions
