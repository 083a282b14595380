package ca.nordet.wear.logic

import org.junit.Assert.assertEquals
import org.junit.Assert.assertTrue
import org.junit.Test
import java.time.Instant

class ComplicationTimelineTest {
    private fun createTimeline(
        kind: ComplicationKind,
        fixture: String?,
        config: WatchConfig = CONFIG,
    ): ComplicationTimeline {
        val state = config.places.firstOrNull()?.let { PlaceState(it, fixture?.let(::readSummary), fixture == null) }
        return ComplicationTimeline(kind, config, state, getStrings(config.locale))
    }

    private fun listShortTexts(timeline: ComplicationTimeline) =
        timeline.listIntervals().map { it.content.shortText } + timeline.getDefaultContent().shortText

    @Test
    fun `temperature is labelled with its place`() {
        val timeline = createTimeline(ComplicationKind.TEMPERATURE, "summary-calm")

        assertEquals("Home", timeline.getContent(REQUEST_TIME).label)
    }

    @Test
    fun `temperature gets a stale mark without a refresh`() {
        val timeline = createTimeline(ComplicationKind.TEMPERATURE, "summary-calm")

        assertEquals(listOf("27°", "27°*"), listShortTexts(timeline))
    }

    @Test
    fun `long text carries the stale mark before any truncation`() {
        val timeline = createTimeline(ComplicationKind.TEMPERATURE, "summary-calm")

        assertTrue(timeline.getDefaultContent().longText.startsWith("27°*"))
    }

    @Test
    fun `current interval ends 90 minutes after the observation`() {
        val timeline = createTimeline(ComplicationKind.AQHI, "summary-calm")

        assertEquals(Instant.parse("2027-07-13T21:30:00Z"), timeline.listIntervals().single().end)
    }

    @Test
    fun `zero alerts become unknown without a refresh`() {
        assertEquals(listOf("0", "?"), listShortTexts(createTimeline(ComplicationKind.ALERTS, "summary-calm")))
    }

    @Test
    fun `warnings are unavailable without a summary`() {
        val timeline = createTimeline(ComplicationKind.ALERTS, fixture = null)

        assertEquals("Warnings unavailable", timeline.getDefaultContent().headline)
    }

    @Test
    fun `storm shows its position, path and time for Pro`() {
        val content = createTimeline(ComplicationKind.STORM, "summary-storm").getContent(REQUEST_TIME)

        assertEquals("37\u00a0km W · Coming closer · Radar 4:42\u00a0pm", content.longText)
    }

    @Test
    fun `storm is withdrawn, then locks when Pro expires`() {
        val timeline = createTimeline(ComplicationKind.STORM, "summary-storm")

        assertEquals(listOf("~37\u00a0km", "?", "Pro"), listShortTexts(timeline))
    }

    @Test
    fun `no interval is empty when Pro expires at staleAt`() {
        val config = CONFIG.copy(proExpiresAt = readSummary("summary-storm").storm.staleAt)

        val intervals = createTimeline(ComplicationKind.STORM, "summary-storm", config).listIntervals()

        assertTrue(intervals.all { it.start < it.end })
    }

    @Test
    fun `storm is locked without Pro`() {
        val timeline = createTimeline(ComplicationKind.STORM, "summary-storm", CONFIG.copy(proExpiresAt = null))

        assertTrue(timeline.getContent(REQUEST_TIME).isLocked)
    }

    @Test
    fun `no places message follows the config locale`() {
        val timeline = createTimeline(ComplicationKind.ALERTS, fixture = null, EMPTY_CONFIG)

        assertEquals("Aucun lieu", timeline.getDefaultContent().headline)
    }
}
