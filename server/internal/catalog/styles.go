package catalog

// Style is a preset that pairs an image prompt with a headline treatment.
type Style struct {
	ID   string
	Name string
	// Prompt describes the art direction of the background. It names no subject, layout or lettering.
	Prompt   string
	Headline HeadlineStyle
}

// HeadlineStyle describes how a headline is drawn. Colors are #RRGGBB.
type HeadlineStyle struct {
	FontID    string
	Uppercase bool
	TextColor string
	// AccentColor fills the last line.
	AccentColor string
	// OutlineColor is empty for a headline without an outline.
	OutlineColor string
	Shadow       bool
}

// Styles lists the presets in display order.
var Styles = []Style{
	{
		ID: "modern", Name: "Modern",
		Prompt: "Clean, modern studio photograph. One hero subject on a seamless off-white backdrop, lit by a large " +
			"softbox, with crisp edges and a soft contact shadow. A single cobalt blue geometric shape sits behind " +
			"the subject. Bright, airy and uncluttered, like a premium product launch.",
		Headline: HeadlineStyle{FontID: "poppins", TextColor: "#14161C", AccentColor: "#2F5BFF"},
	},
	{
		ID: "gaming", Name: "Gaming",
		Prompt: "High-energy video game key art. One hero subject in a dynamic action pose, seen from a low angle and " +
			"rim-lit in electric cyan and hot magenta against a deep violet night. Neon glow, volumetric haze and a " +
			"few flying sparks. Glossy 3D rendering with a strong silhouette and no game interface.",
		Headline: HeadlineStyle{
			FontID: "orbitron", Uppercase: true, TextColor: "#FFFFFF", AccentColor: "#35F6FF", OutlineColor: "#1A0440",
		},
	},
	{
		ID: "cinematic", Name: "Cinematic",
		Prompt: "Dramatic still from a feature film, shot on an anamorphic lens. One subject is backlit by low golden " +
			"light, with deep teal shadows, atmospheric haze and layers of depth that convey scale. Shallow focus, " +
			"fine film grain and a tense, quiet mood. The picture fills the frame, without letterbox bars.",
		Headline: HeadlineStyle{
			FontID: "bebas-neue", Uppercase: true, TextColor: "#FFFFFF", AccentColor: "#FFB454", Shadow: true,
		},
	},
	{
		ID: "vlog", Name: "Vlog",
		Prompt: "Candid lifestyle photograph at golden hour, taken at eye level with a 35 mm lens. One warm, relatable " +
			"everyday moment, close to the camera, in soft natural light. Peach, coral and cream tones, natural skin " +
			"texture and a gently blurred setting. Personal, sunny and unposed.",
		Headline: HeadlineStyle{
			FontID: "shantell-sans", TextColor: "#FFFFFF", AccentColor: "#FFE66D", OutlineColor: "#7A2C3B",
		},
	},
	{
		ID: "reaction", Name: "Reaction",
		Prompt: "Loud, playful reaction shot. One large face with an exaggerated expression, wide eyes and an open " +
			"mouth, reacting to the topic, cut out sharply against a saturated red and orange comic sunburst. " +
			"Punchy frontal lighting, a bright rim light and very high contrast.",
		Headline: HeadlineStyle{
			FontID: "bangers", Uppercase: true, TextColor: "#FFFFFF", AccentColor: "#FFE600", OutlineColor: "#111111",
		},
	},
	{
		ID: "educational", Name: "Educational",
		Prompt: "Polished explainer illustration. One clear visual metaphor for the topic, built from simple, " +
			"unlabeled isometric shapes on a deep navy backdrop with a faint grid. Mint green and warm yellow mark " +
			"the key idea. Even lighting and precise edges; orderly, credible and understood at a glance.",
		Headline: HeadlineStyle{FontID: "poppins", TextColor: "#FFFFFF", AccentColor: "#5EE6A8"},
	},
	{
		ID: "retro", Name: "Retro",
		Prompt: "Minimalist 1970s screen print on warm cream paper. One subject reduced to bold, flat, rounded shapes " +
			"in burnt orange, mustard, teal and chocolate brown, with concentric stripes and a subtle ink grain. " +
			"No gradients, and wide areas of bare paper.",
		Headline: HeadlineStyle{FontID: "righteous", TextColor: "#3A2416", AccentColor: "#C8441B"},
	},
	{
		ID: "tech", Name: "Tech",
		Prompt: "Sleek technology hero shot. One unbranded device or component floats in a near-black studio, edge-lit " +
			"in cool blue and aqua. Macro detail of glass and machined metal, controlled reflections and a soft glow " +
			"that fades into darkness. Any screen shows only abstract light.",
		Headline: HeadlineStyle{FontID: "poppins", TextColor: "#FFFFFF", AccentColor: "#7CF7D4"},
	},
	{
		ID: "food", Name: "Food",
		Prompt: "Mouth-watering editorial food photograph. One freshly made dish, close up on a dark green stone " +
			"surface, in soft window light from the side. Glistening textures, rising steam, rich natural color and " +
			"a few scattered ingredients. Shallow focus, with the surroundings falling into shadow.",
		Headline: HeadlineStyle{FontID: "playfair-display", TextColor: "#FFF7E6", AccentColor: "#FFC83D", Shadow: true},
	},
	{
		ID: "travel", Name: "Travel",
		Prompt: "Vivid travel magazine photograph. One striking landmark or landscape through a wide-angle lens on a " +
			"clear day, with a small traveler for scale. Open azure sky, turquoise and lush green tones, warm " +
			"sunlight and leading lines that draw the eye into the distance.",
		Headline: HeadlineStyle{
			FontID: "anton", Uppercase: true, TextColor: "#FFFFFF", AccentColor: "#FFE14D", OutlineColor: "#063C5C",
		},
	},
	{
		ID: "fitness", Name: "Fitness",
		Prompt: "Gritty sports campaign photograph. One athlete or piece of equipment frozen at the peak of effort in " +
			"a dark charcoal gym. Hard side light sculpts the form, chalk dust hangs in the air and diagonal streaks " +
			"of acid lime light add speed. Powerful, sharp and high in contrast.",
		Headline: HeadlineStyle{FontID: "anton", Uppercase: true, TextColor: "#FFFFFF", AccentColor: "#C8FF2E"},
	},
	{
		ID: "podcast", Name: "Podcast",
		Prompt: "Intimate podcast studio photograph. One speaker in mid-conversation, or one object that stands for " +
			"the topic, beside a broadcast microphone. A warm key light against a deep purple backdrop with a soft " +
			"pink glow and creamy bokeh, through an 85 mm portrait lens. Thoughtful and candid.",
		Headline: HeadlineStyle{FontID: "poppins", TextColor: "#FFFFFF", AccentColor: "#FFB3D9"},
	},
}

// FindStyle returns the style with the given ID.
func FindStyle(id string) (Style, bool) {
	return findEntry(Styles, func(style Style) bool { return style.ID == id })
}
