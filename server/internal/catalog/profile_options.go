package catalog

// Font is a headline typeface that a style profile can select.
type Font struct {
	ID   string
	Name string
}

// Mood is a style profile's emotional tone. Prompt is a complete sentence for the image model.
type Mood struct {
	ID     string
	Name   string
	Prompt string
}

// Composition is a style profile's framing. Prompt is a complete sentence for the image model.
type Composition struct {
	ID     string
	Name   string
	Prompt string
}

// Fonts lists the headline typefaces in display order.
var Fonts = []Font{
	{"poppins", "Poppins"},
	{"orbitron", "Orbitron"},
	{"bebas-neue", "Bebas Neue"},
	{"shantell-sans", "Shantell Sans"},
	{"bangers", "Bangers"},
	{"righteous", "Righteous"},
	{"playfair-display", "Playfair Display"},
	{"anton", "Anton"},
}

// Moods lists the moods in display order.
var Moods = []Mood{
	{"energetic", "Energetic", "The mood is energetic: saturated color, hard light, strong diagonals and a sense of motion."},
	{"calm", "Calm", "The mood is calm: soft diffused light, gentle gradients, level lines and stillness."},
	{"warm", "Warm", "The mood is warm: golden light, tactile natural materials and a welcoming closeness."},
	{"playful", "Playful", "The mood is playful: bright even light, rounded shapes and a witty exaggeration of scale."},
	{"dramatic", "Dramatic", "The mood is dramatic: one hard light source, deep shadows and a moment of high tension."},
	{"adventurous", "Adventurous", "The mood is adventurous: open air, a vast scale, low sun and a path into the unknown."},
	{"professional", "Professional", "The mood is professional: clean studio light, precise lines and restrained detail."},
	{"mysterious", "Mysterious", "The mood is mysterious: low-key light, drifting fog and a subject that is partly hidden."},
}

// Compositions lists the compositions in display order.
var Compositions = []Composition{
	{"rule-of-thirds", "Rule of thirds", "Place the subject on a third line of the frame, facing the open space."},
	{"centered", "Centered", "Center the subject in the space available to it, with symmetrical surroundings."},
	{"close-up", "Close-up", "Frame the subject in a tight close-up, sharp against a softly blurred backdrop."},
	{"wide-scene", "Wide scene", "Show a wide scene with a distinct foreground, middle distance and horizon."},
	{"split-screen", "Split screen", "Divide the frame into two contrasting halves, such as before and after."},
	{"minimal", "Minimal", "Show one isolated subject on a plain backdrop, with generous negative space."},
}

// FindMood returns the mood with the given ID.
func FindMood(id string) (Mood, bool) {
	return findEntry(Moods, func(mood Mood) bool { return mood.ID == id })
}

// FindComposition returns the composition with the given ID.
func FindComposition(id string) (Composition, bool) {
	return findEntry(Compositions, func(composition Composition) bool { return composition.ID == id })
}
