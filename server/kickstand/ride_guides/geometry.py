"""Calculations on `(lat, lng)` points, in degrees."""

import heapq
import math
from collections.abc import Iterator
from itertools import pairwise

Point = tuple[float, float]
Segment = list[Point]

EARTH_RADIUS_MILES = 3958.8
MILES_PER_DEGREE = math.radians(EARTH_RADIUS_MILES)
# About a centimetre. Splitting a straight line at its rounding errors would take quadratic time.
MIN_DEVIATION_DEGREES = 1e-7


def calculate_distance_miles(start: Point, end: Point) -> float:
    start_lat, start_lng, end_lat, end_lng = map(math.radians, (*start, *end))
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin((end_lng - start_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_MILES * math.asin(math.sqrt(min(haversine, 1)))


def calculate_length_miles(segments: list[Segment]) -> float:
    """Sum the segments, excluding the gaps between them."""
    return sum(calculate_distance_miles(start, end) for segment in segments for start, end in pairwise(segment))


def calculate_bounding_box(center: Point, radius_miles: float) -> tuple[Point, Point]:
    """Return the south-west and north-east corners of a box that contains the circle."""
    lat, lng = center
    lat_delta = radius_miles / MILES_PER_DEGREE
    lng_delta = lat_delta / math.cos(math.radians(min(abs(lat) + lat_delta, 90)))
    # A circle that reaches a pole or the antimeridian is not within one shorter range of longitudes.
    min_lng, max_lng = (lng - lng_delta, lng + lng_delta) if abs(lng) + lng_delta <= 180 else (-180.0, 180.0)
    return (lat - lat_delta, min_lng), (lat + lat_delta, max_lng)


def count_points(segments: list[Segment]) -> int:
    return sum(map(len, segments))


def sample_points(segment: Segment, interval_miles: float) -> Iterator[Point]:
    """Yield a point every `interval_miles` along `segment`, including both ends."""
    offset_miles = 0.0
    for start, end in pairwise(segment):
        edge_miles = calculate_distance_miles(start, end)
        while offset_miles < edge_miles:
            fraction = offset_miles / edge_miles
            yield start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction
            offset_miles += interval_miles
        offset_miles -= edge_miles
    yield segment[-1]


def simplify_segments(segments: list[Segment], max_point_count: int) -> list[Segment]:
    """Keep the `max_point_count` points that shape the line most (Douglas-Peucker, largest deviation first).

    gpxpy's `simplify` measures deviation from an infinite line, so it removes the turnaround of an out-and-back ride.
    """
    if count_points(segments) <= max_point_count:
        return segments

    kept_indexes = [{0, len(segment) - 1} for segment in segments]
    spans: list[tuple[float, int, int, int, int]] = []

    def push_span(segment_index: int, first_index: int, last_index: int) -> None:
        if last_index - first_index > 1:
            deviation, index = _find_largest_deviation(segments[segment_index], first_index, last_index)
            if deviation > MIN_DEVIATION_DEGREES:
                heapq.heappush(spans, (-deviation, segment_index, first_index, index, last_index))

    for segment_index, segment in enumerate(segments):
        push_span(segment_index, 0, len(segment) - 1)
    for _ in range(max_point_count - 2 * len(segments)):
        if not spans:
            break
        _, segment_index, first_index, index, last_index = heapq.heappop(spans)
        kept_indexes[segment_index].add(index)
        push_span(segment_index, first_index, index)
        push_span(segment_index, index, last_index)

    return [
        [segment[index] for index in sorted(indexes)] for segment, indexes in zip(segments, kept_indexes, strict=True)
    ]


def _find_largest_deviation(segment: Segment, first_index: int, last_index: int) -> tuple[float, int]:
    """Return the distance, in degrees of latitude, and the index of the point farthest from the span's chord."""
    first_lat, first_lng = segment[first_index]
    lng_scale = math.cos(math.radians(first_lat))

    def project_point(point: Point) -> tuple[float, float]:
        return (point[1] - first_lng) * lng_scale, point[0] - first_lat

    chord_x, chord_y = project_point(segment[last_index])
    chord_length_squared = chord_x**2 + chord_y**2

    def calculate_deviation(point: Point) -> float:
        x, y = project_point(point)
        fraction = min(max((x * chord_x + y * chord_y) / chord_length_squared, 0), 1) if chord_length_squared else 0
        return math.hypot(x - fraction * chord_x, y - fraction * chord_y)

    return max((calculate_deviation(segment[index]), index) for index in range(first_index + 1, last_index))
