-- tilemaker profile: maps OpenStreetMap tags to the layers that map-page/style/baseLayers.ts draws.

node_keys = { "place" }

local function to_set(values)
  local set = {}
  for _, value in ipairs(values) do set[value] = true end
  return set
end

local road_classes = {
  motorway = "major", motorway_link = "major", trunk = "major", trunk_link = "major",
  primary = "major", primary_link = "major", secondary = "major", secondary_link = "major",
  tertiary = "minor", tertiary_link = "minor", residential = "minor", unclassified = "minor",
  living_street = "minor", pedestrian = "minor", road = "minor",
  service = "service", track = "service",
  footway = "path", cycleway = "path", path = "path", steps = "path", bridleway = "path",
}
local road_min_zooms = { major = 10, minor = 12, service = 14, path = 14 }
local place_values = to_set { "city", "town", "village", "hamlet", "suburb", "quarter", "neighbourhood" }
local park_leisure_values = to_set { "park", "garden", "pitch", "playground", "nature_reserve", "golf_course" }
local park_landuse_values = to_set { "grass", "forest", "meadow", "cemetery", "recreation_ground", "allotments" }
local park_natural_values = to_set { "wood", "scrub", "heath", "grassland" }
local waterway_values = to_set { "river", "canal", "stream" }

-- tilemaker 2 passes the OpenStreetMap object to each callback; tilemaker 3 uses global functions instead.
local global_object = setmetatable({}, {
  __index = function(_, name)
    return function(_, ...) return _G[name](...) end
  end,
})

function node_function(node)
  node = node or global_object
  if place_values[node:Find("place")] and node:Find("name") ~= "" then
    node:Layer("place", false)
    node:Attribute("name", node:Find("name"))
  end
end

local function is_underground(way)
  local tunnel = way:Find("tunnel")
  return (tunnel ~= "" and tunnel ~= "no" and tunnel ~= "building_passage")
    or way:Find("location") == "underground"
    or way:Find("indoor") == "yes"
end

local function write_road(way, class)
  if way:Find("area") == "yes" or way:Find("type") == "multipolygon" then
    way:Layer("square", true)
    return
  end
  -- Pavements and crossings would double every street.
  if way:Find("footway") == "sidewalk" or way:Find("footway") == "crossing" then return end
  way:Layer("road", false)
  way:MinZoom(road_min_zooms[class])
  way:Attribute("class", class)
  if way:Find("name") ~= "" then way:Attribute("name", way:Find("name")) end
end

local function find_area_layer(way)
  local landuse, natural = way:Find("landuse"), way:Find("natural")
  if way:Find("building") ~= "" and way:Find("building") ~= "no" then return "building" end
  if natural == "water" or landuse == "reservoir" or way:Find("waterway") == "riverbank" then return "water" end
  if park_leisure_values[way:Find("leisure")] or park_landuse_values[landuse] or park_natural_values[natural] then
    return "park"
  end
end

function way_function(way)
  way = way or global_object
  if is_underground(way) then return end

  local road_class = road_classes[way:Find("highway")]
  local area_layer = way:IsClosed() and find_area_layer(way)
  if road_class then
    write_road(way, road_class)
  elseif area_layer then
    way:Layer(area_layer, true)
  elseif way:Find("railway") == "rail" then
    way:Layer("railway", false)
  elseif waterway_values[way:Find("waterway")] or way:Find("natural") == "coastline" then
    way:Layer("waterway", false)
  end
end
