-- A generated column may call only IMMUTABLE functions. to_json is not one, because its output for
-- a time or a float depends on settings. Pass only text, uuid, integer, boolean and enum values.
-- A migration that renames an enum value must update the rows that hold it, to regenerate them.
CREATE FUNCTION serialize_json_value(value anyelement) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
	RETURN coalesce(to_json(value)::text, 'null');
END
$$;
