package app.sandglow.widget.model

import com.google.gson.Gson
import java.time.ZoneId
import java.util.TimeZone

/**
 * Takes epoch milliseconds and a time zone as arguments, and the snapshot JSON, if any, on standard
 * input. Prints what the widget would display as JSON.
 */
fun main(arguments: Array<String>) {
  val now = arguments[0].toLong()
  val timeZone = TimeZone.getTimeZone(ZoneId.of(arguments[1]))
  val json = System.`in`.readBytes().decodeToString()
  val snapshot = if (json.isEmpty()) null else parseWidgetSnapshot(json).getOrThrow()
  val state = calculateWidgetState(snapshot, now, timeZone)

  val output = mapOf(
    "rings" to state.rings.map(::createRingOutput),
    "streak" to state.streak,
    "caption" to state.caption,
    "title" to state.title,
    "streakLabel" to state.streakLabel,
    "descriptions" to WidgetSize.entries.associate {
      it.name.lowercase() to state.describeContent(it)
    },
  )
  System.out.write(Gson().toJson(output).encodeToByteArray())
  System.out.flush()
}

private fun createRingOutput(ring: BoxRing) = mapOf(
  "name" to ring.name,
  "fill" to ring.fill,
  "colourHex" to "#%02X%02X%02X".format(ring.colour.red, ring.colour.green, ring.colour.blue),
)
